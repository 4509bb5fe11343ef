"""Hydrate temperatures of sweet and sour gases."""

import math
from random import Random

from cases import Row
from cases.gases import natural_gas
from draws import Draws
from models.components import Analysis, pentanes_plus
from models.hydrate import gravity, hydrate_temperature


def hydrate(draw: Draws) -> Row:
    return _sweet_row(natural_gas(draw), round(draw.uniform(100, 1500)))


def any_hydrate(draw: Draws) -> Row:
    """From gathering lines to wellheads."""
    analysis = natural_gas(draw, lightest=0.555)
    psia = draw.uniform(1000, 5000) if draw.chance(0.6) else draw.log_uniform(50, 1500)
    return _sweet_row(analysis, round(psia))


def sour_hydrate(random: Random, row: int) -> Row:
    """Every other row is harsh, with more acid gas and a wider span of pressure."""
    is_harsh = row % 2 == 1
    sweet = _acid_free_gas(random)
    h2s, co2 = (round(random.uniform(0.02, 15 if is_harsh else 5), 2) for _ in range(2))
    if is_harsh:
        psia = round(math.exp(random.uniform(math.log(50), math.log(2500))))
    else:
        psia = round(random.uniform(200, 1200))
    gas = {key: 100 * round(fraction * (1 - (h2s + co2) / 100), 5) for key, fraction in sweet.items()}
    gas |= {"CO2": co2, "H2S": h2s}
    # NeqSim's CPA hydrate constants read 9 °F high with H2S.
    degrees_f = hydrate_temperature(gas, psia, "pvtsim")
    sg = round(gravity(gas), 4)
    return {"sg": sg, "h2s_pct": h2s, "co2_pct": co2, "p_psia": psia, "t_f": round(degrees_f, 2)}


def _sweet_row(analysis: Analysis, psia: float) -> Row:
    shares = {key: analysis.get(key, 0) for key in ("C1", "C2", "C3", "iC4", "nC4", "N2", "CO2")}
    shares["nC5"] = pentanes_plus(analysis)
    # Every component keeps a trace, so that one NeqSim system serves every gas.
    gas = {key: max(share, 1e-4) for key, share in shares.items()}
    degrees_f = hydrate_temperature(gas, psia, "cpa")
    return {"sg": f"{gravity(gas):.4f}", "p_psia": psia, "t_f": f"{degrees_f:.2f}"}


def _acid_free_gas(random: Random) -> dict[str, float]:
    """Mole fractions of a gas with a gravity of 0.57 to 0.80."""
    sg = random.uniform(0.57, 0.80)
    nitrogen = random.uniform(0.002, 0.025) * min(1, (sg - 0.555) / 0.06)
    random.random()  # Unused, but the table's later draws depend on it.
    c3 = random.uniform(0.3, 0.65)
    c4 = c3 * random.uniform(0.3, 0.5)
    per_ethane = {"C2": 1, "C3": c3, "iC4": c4 / 3, "nC4": 2 * c4 / 3, "nC5": c4 * random.uniform(0.2, 0.4)}

    def with_ethane(ethane: float) -> dict[str, float]:
        heavy = {key: ethane * ratio for key, ratio in per_ethane.items()}
        return {"C1": 1 - nitrogen - sum(heavy.values()), **heavy, "N2": nitrogen}

    # Gravity is linear in the ethane fraction.
    lean, rich = gravity(with_ethane(0)), gravity(with_ethane(0.1))
    return {key: round(share, 5) for key, share in with_ethane(0.1 * (sg - lean) / (rich - lean)).items()}
