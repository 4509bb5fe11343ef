"""The outlet temperature of an expander: constant entropy, then the efficiency, with condensation."""

from collections.abc import Callable

from scipy.optimize import brentq

from models.lumped_gas import LumpedGas


def outlet_temperature(gas: LumpedGas, p1: float, t1: float, p2: float, efficiency: float) -> float:
    inlet = gas.as_gas(p1, t1)
    enthalpy, entropy = inlet.hmolar(), inlet.smolar()
    ideal = _solve(lambda t2: gas.flash(p2, t2).entropy - entropy, t1 * (p2 / p1) ** 0.2, tolerance=0.02)
    work = efficiency * (enthalpy - gas.flash(p2, ideal).enthalpy)
    return _solve(lambda t2: gas.flash(p2, t2).enthalpy - (enthalpy - work), ideal + 10, tolerance=2)


def _solve(excess: Callable[[float], float], guess: float, tolerance: float) -> float:
    """The temperature at which `excess`, which rises with it, is zero."""
    low = high = guess
    while excess(low) > 0:
        low, high = low - 5, low
    while excess(high) < 0:
        high += 5
    temperature = brentq(excess, low, high, xtol=1e-4)
    if abs(excess(temperature)) > tolerance:
        raise ValueError("the flash jumps here")
    return temperature
