"""Blowdown times of vessels and pipelines."""

import math

from cases import Row
from cases.gases import ANY_GRAVITY, SWEET, Family, pipeline_gas
from draws import Draws
from models import pipeline, vessel
from models.lumped_gas import LumpedGas
from models.mixture import Mixture
from units import CUBIC_FOOT, INCH, MILE, PSI, kelvin

Span = tuple[float, float]

BORES = [3.068, 4.026, 6.065, 7.981, 12.0, 15.25, 23.25, 35.0]
# psia
NEARLY_EMPTY = 15.2
HUNDRED_PSIG = 114.7


def blowdown(gases: Family, draw: Draws, psia: Span = (100, 1515), degrees_f: Span = (20, 140)) -> Row:
    gas = LumpedGas(gases.draw(draw, *ANY_GRAVITY))
    p1 = round(draw.uniform(*psia))
    t1 = round(draw.uniform(*degrees_f))
    targets = [draw.uniform(0.4, 0.92) * p1, min(HUNDRED_PSIG, 0.6 * p1), draw.log_uniform(16, 0.5 * p1)]
    target = round(draw.pick(targets), 1)
    cubic_feet = round(draw.log_uniform(30, 5000))
    volume = cubic_feet * CUBIC_FOOT
    # The orifice would pass the vessel's volume in 20 to 1,000 s, at 250 m/s.
    area = volume / (vessel.DISCHARGE_COEFFICIENT * 250 * draw.log_uniform(20, 1000))
    orifice = round(math.sqrt(4 / math.pi * area) / INCH, 3)
    shape = vessel.Vessel(volume, length_over_diameter=draw.uniform(3, 8), orifice=orifice * INCH)
    seconds = vessel.blowdown_time(gas, shape, p1 * PSI, kelvin(t1), target * PSI)
    size = {"volume_ft3": cubic_feet, "orifice_in": orifice}
    return _row(gases.columns(gas.gravity, gas.analysis) | size, p1, t1, target, seconds)


def edge_blowdown(gases: Family, draw: Draws) -> Row:
    """A vessel at low pressure, or as cold as a winter's day."""
    if draw.chance(0.5):
        return blowdown(gases, draw, psia=(35, 110), degrees_f=(-20, 140))
    return blowdown(gases, draw, degrees_f=(-20, 25))


def sales_pipeline(draw: Draws, row: int) -> Row:
    gas = Mixture(pipeline_gas(draw, row))
    size = _line_size(draw, BORES, longest=25, least_vent_share=0.08)
    p1 = round(draw.uniform(150, 1400))
    t1 = round(draw.uniform(40, 110))
    target = round(draw.pick([*_full_blowdowns(p1), p1 / 2]), 1)
    return _line_row(SWEET, gas, size, p1, t1, target)


def any_pipeline(gases: Family, draw: Draws) -> Row:
    """It adds cold ground, rich gas, low pressures, small vents and shallow drops."""
    gas = Mixture(gases.draw(draw, 0.555, 0.8))
    size = _line_size(draw, [2.067, *BORES, 41.0], longest=50, least_vent_share=0.05)
    p1 = round(draw.uniform(45, 1500))
    t1 = round(draw.uniform(25, 120))
    target = round(draw.pick([*_full_blowdowns(p1), p1 * draw.uniform(0.3, 0.95)]), 1)
    if target < NEARLY_EMPTY:
        raise ValueError("the target is too low to reach")
    if not gas.is_one_phase(p1 * PSI, kelvin(t1)):
        raise ValueError("two phases")
    return _line_row(gases, gas, size, p1, t1, target)


def _full_blowdowns(p1: float) -> list[float]:
    return [NEARLY_EMPTY, NEARLY_EMPTY, min(HUNDRED_PSIG, p1 / 2)]


def _line_size(draw: Draws, bores: list[float], longest: float, least_vent_share: float) -> dict[str, float]:
    bore = draw.pick(bores)
    miles = round(draw.log_uniform(0.1, longest), 2)
    vent = round(bore * draw.log_uniform(least_vent_share, 0.6), 2)
    return {"id_in": bore, "length_mi": miles, "vent_in": vent}


def _line_row(
    gases: Family, gas: Mixture, size: dict[str, float], p1: float, t1: float, target: float
) -> Row:
    line = pipeline.Pipeline(size["id_in"] * INCH, size["length_mi"] * MILE, size["vent_in"] * INCH)
    seconds = pipeline.blowdown_time(gas, line, p1 * PSI, kelvin(t1), target * PSI)
    return _row(gases.columns(gas.gravity, gas.analysis) | size, p1, t1, target, seconds)


def _row(system: Row, p1: float, t1: float, target: float, seconds: float) -> Row:
    return system | {"p1_psia": p1, "t1_f": t1, "target_psia": target, "time_s": f"{seconds:.5g}"}
