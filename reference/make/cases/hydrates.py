"""Hydrate temperatures of sweet and sour gases."""

from cases import Row
from cases.described import DESCRIBED
from cases.gases import ANY_GRAVITY, SWEET, Family
from draws import Draws
from models.components import Analysis
from models.hydrate import gravity, hydrate_temperature, in_neqsim_components


def hydrate(draw: Draws) -> Row:
    return _row(SWEET, SWEET.draw(draw, *ANY_GRAVITY), round(draw.uniform(100, 1500)))


def any_hydrate(draw: Draws) -> Row:
    return _row(SWEET, SWEET.draw(draw, 0.555, 0.9), _any_psia(draw))


def described_hydrate(draw: Draws, is_sour: bool) -> Row:
    analysis = DESCRIBED.draw(draw, *ANY_GRAVITY)
    if (analysis["H2S"] > 0) != is_sour:
        raise ValueError("a gas of the other table")
    return _row(DESCRIBED, analysis, _any_psia(draw))


def _any_psia(draw: Draws) -> int:
    """From gathering lines to wellheads."""
    return round(draw.uniform(1000, 5000) if draw.chance(0.6) else draw.log_uniform(50, 1500))


def _row(gases: Family, analysis: Analysis, psia: float) -> Row:
    gas = in_neqsim_components(analysis)
    # NeqSim's CPA hydrate constants read 9 °F high with H2S.
    degrees_f = hydrate_temperature(gas, psia, "pvtsim" if "H2S" in gas else "cpa")
    return gases.columns(gravity(gas), analysis) | {"p_psia": psia, "t_f": f"{degrees_f:.2f}"}
