"""Random sweet natural gases."""

from collections.abc import Callable
from typing import NamedTuple

from cases import Row
from draws import Draws
from models.components import MAIN_IDS, Analysis
from models.mixture import Mixture


class Family(NamedTuple):
    """A kind of gas that a table can be drawn for."""

    # It is given the lightest and the heaviest gravity.
    draw: Callable[[Draws, float, float], Analysis]
    # What an operator knows of the gas besides its gravity.
    known: Callable[[Analysis], Row]

    def columns(self, gravity: float, gas: Analysis) -> Row:
        return {"sg": f"{gravity:.4f}", **self.known(gas)}


# Mol % of C2, C3, iC4, nC4, iC5, nC5, C6plus, N2, CO2 and H2S, from plant residue to a typical field gas.
PIPELINE_FAMILIES: list[list[float]] = [
    [1.2, 0.10, 0, 0, 0, 0, 0, 0.6, 0.2, 0],
    [2.0, 0.45, 0.10, 0.10, 0.04, 0.03, 0.05, 0.4, 0.6, 0],
    [4.5, 0.85, 0.10, 0.15, 0.03, 0.04, 0.04, 2.0, 0.6, 0],
    [7.0, 3.0, 0.45, 0.80, 0.22, 0.18, 0.15, 1.0, 1.2, 0],
]


def sweet_gas(draw: Draws) -> Analysis:
    """It has up to 5 % N2 + CO2. A fifth are plant residue, with ethane and little else."""
    is_residue = draw.chance(0.2)
    c2 = draw.uniform(0.5, 11) if is_residue else 0.3 + 19 * draw.uniform(0, 1) ** 1.6
    c3 = c2 * (draw.uniform(0.01, 0.1) if is_residue else draw.uniform(0.12, 0.7))
    c4 = c3 * (draw.uniform(0.03, 0.15) if is_residue else draw.uniform(0.2, 0.6))
    c5 = c4 * draw.uniform(0.15, 0.55)
    inert = draw.uniform(0, 5)
    nitrogen_share = draw.uniform(0, 1)
    isobutane_share = draw.uniform(0.25, 0.5)
    others = {
        "C2": c2,
        "C3": c3,
        "iC4": c4 * isobutane_share,
        "nC4": c4 * (1 - isobutane_share),
        "iC5": c5 / 2,
        "nC5": c5 / 2,
        "C6plus": min(0.8, c5 * draw.uniform(0.1, 1.2)),
        "N2": inert * nitrogen_share,
        "CO2": inert * (1 - nitrogen_share),
    }
    return in_methane({key: round(share, 3) for key, share in others.items() if share > 0.002})


def natural_gas(draw: Draws, lightest: float, heaviest: float) -> Analysis:
    """A sweet gas with a gravity in this span."""
    while True:
        analysis = sweet_gas(draw)
        if lightest <= Mixture(analysis).gravity <= heaviest:
            return analysis


def pipeline_gas(draw: Draws, row: int) -> Analysis:
    """The families take turns, with each component scaled by 0.75 to 1.25."""
    family = PIPELINE_FAMILIES[row % len(PIPELINE_FAMILIES)]
    shares = [round(share * draw.uniform(0.75, 1.25), 2) for share in family]
    return in_methane(dict(zip(MAIN_IDS[1:], shares)))


def in_methane(others: Analysis) -> Analysis:
    return {"C1": round(100 - sum(others.values()), 3), **others}


SWEET = Family(natural_gas, lambda _: {})
ANY_GRAVITY = (0, 0.9)
