"""The outlet temperature of a valve: constant enthalpy, with condensation."""

from scipy.optimize import brentq

from models.mixture import Mixture

DEGREE_F = 1 / 1.8


def outlet_from_gas(gas: Mixture, p1: float, t1: float, p2: float) -> float:
    """For an inlet that is all gas. It takes far fewer flashes than `outlet_from_any`."""
    if not gas.is_one_phase(p1, t1):
        raise ValueError("liquid at the inlet")
    enthalpy = gas.one_phase(p1, t1).hmolar()
    try:
        t2 = _one_phase_outlet(gas, enthalpy, p2, t1)
        ln_k = gas.second_phase(p2, t2)
        if ln_k is None:
            return t2
    except ValueError:
        t2, ln_k = t1 - 40, None

    # The secant method, with a heat capacity of 80 J/(mol K) for its first step.
    t_before, before = t2, gas.flash(p2, t2, ln_k)
    t2 += (enthalpy - before.enthalpy) / 80
    for _ in range(30):
        now = gas.flash(p2, t2, before.ln_k)
        excess = now.enthalpy - enthalpy
        if abs(excess) < 0.3:
            return t2
        t2, t_before, before = t2 - excess * (t2 - t_before) / (now.enthalpy - before.enthalpy), t2, now
    raise ValueError("the enthalpy balance did not converge")


def outlet_from_any(gas: Mixture, p1: float, t1: float, p2: float) -> float:
    """For an inlet that may hold liquid, or be so dense that the gas warms."""
    enthalpy = gas.equilibrium(p1, t1).enthalpy

    def excess(t2: float) -> float:
        return gas.equilibrium(p2, t2).enthalpy - enthalpy

    low, high = t1 - 15 * DEGREE_F, t1 + 30 * DEGREE_F
    while excess(low) > 0:
        low, high = low - 25 * DEGREE_F, low
    return brentq(excess, low, high, xtol=0.02 * DEGREE_F)


def _one_phase_outlet(gas: Mixture, enthalpy: float, pressure: float, temperature: float) -> float:
    for _ in range(40):
        state = gas.one_phase(pressure, temperature)
        step = (state.hmolar() - enthalpy) / state.cpmolar()
        temperature -= min(step, 25)
        if abs(step) < 1e-6:
            return temperature
    raise ValueError("no outlet as one phase")
