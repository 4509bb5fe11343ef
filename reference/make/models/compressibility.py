"""Z of a pure gas or of a mixture that is one phase."""

from CoolProp.CoolProp import PropsSI

from models.components import COOLPROP_NAMES
from models.mixture import Mixture


def pure_z(component: str, pressure: float, temperature: float) -> float:
    fluid = COOLPROP_NAMES[component]
    if temperature < PropsSI("Tcrit", fluid) and pressure > PropsSI("P", "T", temperature, "Q", 1, fluid):
        raise ValueError("liquid")
    return PropsSI("Z", "T", temperature, "P", pressure, fluid)


def mixture_z(gas: Mixture, pressure: float, temperature: float) -> float:
    if not gas.is_one_phase(pressure, temperature):
        raise ValueError("two phases")
    return gas.one_phase(pressure, temperature).compressibility_factor()
