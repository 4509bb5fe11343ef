"""A gas in at most eight components, for the expander and the vessel, which evaluate it many times a row.

It skips `Mixture`'s stability test, and so gives up on other cases than `Mixture` does.
"""

from typing import NamedTuple

import CoolProp
import numpy as np

from models.components import Analysis, pentanes_plus
from models.fluid import GAS_CONSTANT, Fluid, State, Vector, pressure_slope

AIR_MOLAR_MASS = 28.9647e-3


class Flash(NamedTuple):
    enthalpy: float
    entropy: float
    vapour_share: float
    vapour: Vector


class LumpedGas(Fluid):
    def __init__(self, analysis: Analysis) -> None:
        light = {key: analysis.get(key, 0) for key in ("C1", "C2", "C3")}
        heavy = {"nC4": analysis.get("iC4", 0) + analysis.get("nC4", 0), "nC5": pentanes_plus(analysis)}
        inert = {key: analysis.get(key, 0) for key in ("N2", "CO2", "H2S")}
        super().__init__(light | heavy | inert)
        self._critical_volumes = 1 / self._constants(CoolProp.irhomolar_critical)

    @property
    def gravity(self) -> float:
        return self.molar_mass / AIR_MOLAR_MASS

    def as_gas(self, pressure: float, temperature: float) -> State:
        return self._phase(self.fractions, pressure, temperature, liquid=False)

    def vapour_at(self, pressure: float, temperature: float) -> "LumpedGas":
        """What leaves the top of a separator."""
        return LumpedGas(dict(zip(self.ids, self.flash(pressure, temperature).vapour)))

    def flash(self, pressure: float, temperature: float) -> Flash:
        vapour_share, x, y = self._equilibrium_split(pressure, temperature)
        if vapour_share == 0:
            raise ValueError("all liquid")
        if vapour_share == 1:
            gas = self.as_gas(pressure, temperature)
            return Flash(gas.hmolar(), gas.smolar(), 1.0, self.fractions)
        liquid = self._phase(x, pressure, temperature, liquid=True)
        enthalpy, entropy = (1 - vapour_share) * liquid.hmolar(), (1 - vapour_share) * liquid.smolar()
        vapour = self._phase(y, pressure, temperature, liquid=False)
        enthalpy += vapour_share * vapour.hmolar()
        entropy += vapour_share * vapour.smolar()
        return Flash(enthalpy, entropy, vapour_share, y)

    def _equilibrium_split(self, pressure: float, temperature: float) -> tuple[float, Vector, Vector]:
        """Successive substitution from Wilson's guess."""
        all_gas = 1.0, self.fractions, self.fractions
        ln_k = self._wilson_ln_k(pressure, temperature)
        for iteration in range(400):
            vapour_share, x, y = self._split(np.exp(ln_k))
            try:
                ln_liquid = self._ln_fugacity_coefficients(self._phase(x, pressure, temperature, liquid=True))
            except ValueError:
                if vapour_share < 1 and iteration > 3:
                    raise
                return all_gas  # No liquid can exist here.
            ln_vapour = self._ln_fugacity_coefficients(self._phase(y, pressure, temperature, liquid=False))
            ln_before, ln_k = ln_k, ln_liquid - ln_vapour
            if np.abs(ln_k).max() < 1e-2:
                return all_gas  # The two phases have become one.
            if np.abs(ln_k - ln_before).max() < 1e-6:
                break
        return vapour_share, x, y

    def _phase(self, fractions: Vector, pressure: float, temperature: float, liquid: bool) -> State:
        """Newton's method on density. Unlike `Mixture`, it never falls back on the other root."""
        self._state.set_mole_fractions(list(fractions))
        critical = 1 / (fractions @ self._critical_volumes)
        density = 3.3 * critical if liquid else min(pressure / GAS_CONSTANT / temperature, 0.6 * critical)
        for _ in range(150):
            state = self.at_density(density, temperature)
            slope = pressure_slope(state)
            if slope <= 0:
                break
            step = max(-0.2 * density, min(0.2 * density, (pressure - state.p()) / slope))
            density += step
            if abs(step) < 1e-10 * density:
                return self.at_density(density, temperature)
        raise ValueError("no density gives this pressure")
