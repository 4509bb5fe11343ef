"""Outlet temperatures of valves and expanders. A valve's gravity is the whole stream's, liquid included."""

from cases import Row
from cases.gases import ANY_GRAVITY, Family
from draws import Draws
from models.expander import outlet_temperature
from models.lumped_gas import LumpedGas
from models.mixture import Mixture
from models.throttle import outlet_from_any, outlet_from_gas
from units import PSI, fahrenheit, kelvin


def letdown(gases: Family, draw: Draws) -> Row:
    gas = Mixture(gases.draw(draw, *ANY_GRAVITY))
    p1 = round(draw.uniform(100, 2015))
    t1 = round(draw.uniform(0, 160), 1)
    p2 = round(draw.uniform(15, p1 - 25))
    t2 = outlet_from_gas(gas, p1 * PSI, kelvin(t1), p2 * PSI)
    return _given(gases, gas, p1, t1, p2) | _outlet(t2)


def choke(gases: Family, draw: Draws) -> Row:
    p1 = round(draw.uniform(1500, 6000))
    gas = Mixture(gases.draw(draw, 0.555, 0.85))
    t1 = round(draw.uniform(60, 220), 1)
    return _wet_valve(gases, gas, p1, t1, p2=round(draw.uniform(200, min(2000, p1 - 300))))


def jt_skid(gases: Family, draw: Draws) -> Row:
    p1 = round(draw.uniform(600, 1450))
    gas = Mixture(gases.draw(draw, 0.6, 0.85))
    t1 = round(draw.uniform(-10, 80), 1)
    return _wet_valve(gases, gas, p1, t1, p2=round(draw.uniform(100, p1 - 200)))


def expander(gases: Family, draw: Draws) -> Row:
    """The feed passes a separator first, and the gravity is that of the vapour that reaches the wheel."""
    feed = LumpedGas(gases.draw(draw, *ANY_GRAVITY))
    is_cryogenic = draw.chance(0.5)
    p1 = round(draw.uniform(550, 1150) if is_cryogenic else draw.uniform(150, 1415))
    t1 = round(draw.uniform(-75, 0) if is_cryogenic else draw.uniform(-60, 140))
    p2 = round(p1 / draw.log_uniform(1.3, 5))
    efficiency = round(draw.uniform(70, 92))
    gas = feed.vapour_at(p1 * PSI, kelvin(t1))
    t2 = outlet_temperature(gas, p1 * PSI, kelvin(t1), p2 * PSI, efficiency / 100)
    return _given(gases, gas, p1, t1, p2) | {"efficiency_pct": efficiency} | _outlet(t2)


def _wet_valve(gases: Family, gas: Mixture, p1: float, t1: float, p2: float) -> Row:
    liquid = 100 * (1 - gas.equilibrium(p1 * PSI, kelvin(t1)).vapour_share)
    t2 = outlet_from_any(gas, p1 * PSI, kelvin(t1), p2 * PSI)
    return _given(gases, gas, p1, t1, p2) | _outlet(t2) | {"inlet_liquid_mol_pct": f"{liquid:.1f}"}


def _given(gases: Family, gas: Mixture | LumpedGas, p1: float, t1: float, p2: float) -> Row:
    return gases.columns(gas.gravity, gas.analysis) | {"p1_psia": p1, "t1_f": t1, "p2_psia": p2}


def _outlet(kelvins: float) -> Row:
    return {"t2_f": f"{fahrenheit(kelvins):.2f}"}
