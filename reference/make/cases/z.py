"""Z from a gravity, from an analysis, and from the analysis of an unusual blend."""

from cases import Row
from cases.gases import ANY_GRAVITY, Family, sweet_gas
from draws import Draws
from models.components import MAIN_IDS, Analysis, blend, with_air_split
from models.compressibility import mixture_z, pure_z
from models.mixture import Mixture
from units import PSI, kelvin

DILUENTS = ["C2", "C3", "N2", "CO2", "H2S", "air"]
# The most mol % of each.
LIGHT_GASES = {"He": 5, "H2": 20, "O2": 2}
# Of every 25 rows.
BLEND_KINDS = 9 * ["light"] + 9 * ["diluted"] + 7 * ["any"]


def z_gravity(gases: Family, draw: Draws) -> Row:
    gas = Mixture(gases.draw(draw, *ANY_GRAVITY))
    psia = round(draw.uniform(15, 3000) if draw.chance(0.5) else draw.uniform(15, 1300))
    degrees_f = round(draw.uniform(-40, 250) if draw.chance(0.5) else draw.uniform(0, 130), 1)
    z = mixture_z(gas, psia * PSI, kelvin(degrees_f))
    return gases.columns(gas.gravity, gas.analysis) | {"p_psia": psia, "t_f": degrees_f, "z": f"{z:.5f}"}


def z_analysis(draw: Draws) -> Row:
    kind = draw.pick(["sweet", "sweet", "nitrogen", "co2", "sour", "pure"])
    if kind == "pure":
        analysis = {draw.pick(MAIN_IDS): 100.0}
    else:
        additions: dict[str, Analysis] = {
            "sweet": {},
            "nitrogen": {"N2": draw.uniform(5, 50)},
            "co2": {"CO2": draw.uniform(5, 60)},
            "sour": {"H2S": draw.uniform(1, 35), "CO2": draw.uniform(0, 15)},
        }
        analysis = _rounded(blend(sweet_gas(draw), additions[kind]))
    psia, degrees_f = _conditions(draw)
    state = psia * PSI, kelvin(degrees_f)
    z = pure_z(next(iter(analysis)), *state) if kind == "pure" else mixture_z(Mixture(analysis), *state)
    return _analysis_row(kind, {key: analysis.get(key, 0) for key in MAIN_IDS}, psia, degrees_f, z)


def z_blends(draw: Draws, row: int) -> Row:
    kind = BLEND_KINDS[row % len(BLEND_KINDS)]
    analysis = _rounded({"light": _light, "diluted": _diluted, "any": _any}[kind](draw))
    psia, degrees_f = _conditions(draw)
    gas, state = Mixture(with_air_split(analysis)), (psia * PSI, kelvin(degrees_f))
    z = mixture_z(gas, *state)
    if gas.is_liquid(*state):
        raise ValueError("liquid")
    shares = {key: analysis.get(key, 0) for key in [*MAIN_IDS, *LIGHT_GASES]}
    return _analysis_row(kind, shares, psia, degrees_f, z)


def _light(draw: Draws) -> Analysis:
    """Helium, hydrogen or oxygen, mostly in natural gas but also in the other two kinds."""
    base = draw.pick([*7 * [sweet_gas], _diluted, _diluted, _any])(draw)
    present = draw.pick_several(list(LIGHT_GASES), draw.pick([1, 1, 2, 2, 3]))
    return blend(base, {key: draw.uniform(0, LIGHT_GASES[key]) for key in present})


def _diluted(draw: Draws) -> Analysis:
    """Natural gas that is 10 to 99 % replaced by one or two other gases."""
    diluents = _mixed(draw, DILUENTS, draw.pick([1, 2]), total=draw.uniform(10, 99))
    return blend(sweet_gas(draw), diluents)


def _any(draw: Draws) -> Analysis:
    return _mixed(draw, MAIN_IDS, draw.pick([2, 2, 3, 4, 6]), total=100)


def _mixed(draw: Draws, ids: list[str], count: int, total: float) -> Analysis:
    return {key: total * share for key, share in zip(draw.pick_several(ids, count), draw.shares(count))}


def _rounded(analysis: Analysis) -> Analysis:
    total = sum(analysis.values())
    return {key: round(100 * share / total, 3) for key, share in analysis.items()}


def _conditions(draw: Draws) -> tuple[float, float]:
    psia = draw.uniform(15, 3000) if draw.chance(0.6) else draw.log_uniform(15, 700)
    return round(psia, 1), round(draw.uniform(-40, 250), 1)


def _analysis_row(kind: str, shares: Analysis, psia: float, degrees_f: float, z: float) -> Row:
    return {"kind": kind, **shares, "p_psia": psia, "t_f": degrees_f, "z": f"{z:.5f}"}
