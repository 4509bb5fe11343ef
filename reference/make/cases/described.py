"""Random gases with N2, CO2 and H2S, from typical amounts out to the app's limits."""

from cases import Row
from cases.gases import Family, in_methane
from draws import Draws
from models.components import Analysis, blend
from models.mixture import Mixture

# Mol %
MOST = {"N2": 30, "CO2": 25, "H2S": 15}
MOST_TOGETHER = 40
HEAVIEST_HYDROCARBONS = 0.85


def hydrocarbons(draw: Draws) -> Analysis:
    """Their heavy ends vary more than those of the sweet gases. A fifth are plant residue."""
    is_residue = draw.chance(0.2)
    c2 = draw.uniform(0.5, 11) if is_residue else 0.3 + 19 * draw.uniform(0, 1) ** 1.6
    c3 = c2 * (draw.uniform(0.01, 0.1) if is_residue else draw.uniform(0.1, 0.8))
    c4 = c3 * (draw.uniform(0.03, 0.15) if is_residue else draw.uniform(0.15, 0.75))
    c5 = c4 * draw.uniform(0.1, 0.7)
    isobutane_share = draw.uniform(0.2, 0.55)
    others = {
        "C2": c2,
        "C3": c3,
        "iC4": c4 * isobutane_share,
        "nC4": c4 * (1 - isobutane_share),
        "iC5": c5 / 2,
        "nC5": c5 / 2,
        "C6plus": min(1.2, c5 * draw.uniform(0, 1.8)),
    }
    return in_methane({key: round(share, 3) for key, share in others.items() if share > 0.002})


def amounts(draw: Draws) -> Analysis:
    """Each starts small. Then one of the three may be large, or all of them."""
    added = {"N2": draw.uniform(0, 3), "CO2": draw.uniform(0, 3), "H2S": 0.0}
    large: list[list[str]] = [[], [], ["N2"], ["N2"], ["CO2"], ["H2S"], ["CO2", "H2S"], list(MOST)]
    added |= {key: MOST[key] * draw.uniform(0, 1) ** 1.3 for key in draw.pick(large)}
    return {key: round(share, 2) for key, share in added.items()}


def described_gas(draw: Draws, lightest: float, heaviest: float) -> Analysis:
    """The span is that of the hydrocarbons' gravity."""
    while True:
        base, added = hydrocarbons(draw), amounts(draw)
        is_in_span = lightest <= Mixture(base).gravity <= min(heaviest, HEAVIEST_HYDROCARBONS)
        if is_in_span and sum(added.values()) <= MOST_TOGETHER:
            return blend(base, added)


def amount_columns(gas: Analysis) -> Row:
    """A separator can leave more in its vapour than was drawn."""
    shares = {key: gas.get(key, 0) for key in MOST}
    if any(round(shares[key], 2) > MOST[key] for key in MOST) or sum(shares.values()) > MOST_TOGETHER:
        raise ValueError("beyond the limits")
    return {f"{key.lower()}_pct": f"{share:.2f}" for key, share in shares.items()}


DESCRIBED = Family(described_gas, amount_columns)
