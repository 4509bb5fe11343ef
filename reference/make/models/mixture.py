"""A gas with its full analysis, whose phases are found by a tangent-plane stability test."""

from typing import NamedTuple

import numpy as np

from models.fluid import Fluid, State, Vector, pressure_slope

AIR_MOLAR_MASS = 28.96546e-3


class Equilibrium(NamedTuple):
    enthalpy: float
    vapour_share: float
    ln_k: Vector | None


class Mixture(Fluid):
    @property
    def gravity(self) -> float:
        return self.molar_mass / AIR_MOLAR_MASS

    def one_phase(self, pressure: float, temperature: float) -> State:
        """The whole mixture as one phase, whether or not that is stable."""
        return self._phase(self.fractions, pressure, temperature, liquid=False)

    def is_one_phase(self, pressure: float, temperature: float) -> bool:
        return self.second_phase(pressure, temperature) is None

    def is_liquid(self, pressure: float, temperature: float) -> bool:
        """Whether a mixture that is one phase is below its pseudo-critical temperature and condensed."""
        gas = self.one_phase(pressure, temperature)
        if temperature >= gas.T_reducing():
            return False
        if self._is_dense(gas):
            return True
        gas_gibbs = gas.gibbsmolar()
        liquid = self._phase(self.fractions, pressure, temperature, liquid=True)
        return self._is_dense(liquid) and liquid.gibbsmolar() < gas_gibbs

    def second_phase(self, pressure: float, temperature: float) -> Vector | None:
        """A first guess at ln K where the mixture splits in two, and None where it does not."""
        ln_feed = np.log(self.fractions)
        feed = self.one_phase(pressure, temperature)
        tangent = ln_feed + self._ln_fugacity_coefficients(feed)
        wilson = self._wilson_ln_k(pressure, temperature)
        # A light feed can only drop liquid. A dense one may also boil.
        for liquid in (True, False) if self._is_dense(feed) else (True,):
            sign = 1 if liquid else -1
            ln_trial = ln_feed - sign * wilson
            for _ in range(120):
                trial = np.exp(ln_trial)
                fractions = trial / trial.sum()
                if np.abs(np.log(fractions / self.fractions)).max() < 0.02:
                    break  # The trial phase has become the feed.
                phase = self._phase(fractions, pressure, temperature, liquid)
                ln_next = tangent - self._ln_fugacity_coefficients(phase)
                if 1 + trial @ (ln_trial - ln_next - 1) < -1e-6:
                    return sign * (ln_feed - ln_next)
                if np.abs(ln_next - ln_trial).max() < 1e-4:
                    break
                ln_trial = ln_next
        return None

    def equilibrium(self, pressure: float, temperature: float) -> Equilibrium:
        ln_k = self.second_phase(pressure, temperature)
        if ln_k is None:
            return Equilibrium(self.one_phase(pressure, temperature).hmolar(), 1.0, None)
        return self.flash(pressure, temperature, ln_k)

    def flash(self, pressure: float, temperature: float, ln_k: Vector | None) -> Equilibrium:
        """Two phases by successive substitution, starting from `ln_k` or else from Wilson's guess."""
        if ln_k is None:
            ln_k = self._wilson_ln_k(pressure, temperature)
        for _ in range(200):
            vapour_share, x, y = self._split(np.exp(np.maximum(ln_k, -30)))
            liquid = self._phase(x, pressure, temperature, liquid=True)
            liquid_enthalpy, ln_liquid = liquid.hmolar(), self._ln_fugacity_coefficients(liquid)
            vapour = self._phase(y, pressure, temperature, liquid=False)
            ln_before, ln_k = ln_k, ln_liquid - self._ln_fugacity_coefficients(vapour)
            if np.abs(ln_k - ln_before).max() < 1e-4:
                enthalpy = vapour_share * vapour.hmolar() + (1 - vapour_share) * liquid_enthalpy
                return Equilibrium(enthalpy, vapour_share, ln_k)
        raise ValueError("the flash did not converge")

    @staticmethod
    def _is_dense(state: State) -> bool:
        return state.rhomolar() > 0.8 * state.rhomolar_reducing()

    def _phase(self, fractions: Vector, pressure: float, temperature: float, liquid: bool) -> State:
        """The liquid or the gas root, or the other one where that does not exist."""
        self._state.set_mole_fractions(list(fractions))
        if self._find_root(pressure, temperature, liquid):
            return self._state
        if self._find_root(pressure, temperature, not liquid):
            return self._state
        raise ValueError("no density gives this pressure")

    def _find_root(self, pressure: float, temperature: float, liquid: bool) -> bool:
        """Newton's method on density, in steps short enough to stay on one branch of the isotherm."""
        critical = self._state.rhomolar_reducing()
        density = 3.3 * critical if liquid else min(pressure / 8.314 / temperature, 0.25 * critical)
        for _ in range(80):
            state = self.at_density(density, temperature)
            slope = pressure_slope(state)
            if slope <= 0:
                return False
            step = (state.p() - pressure) / slope
            if abs(step) < 1e-10 * density:
                return True
            density = max(density - min(max(step, -0.1 * critical), 0.2 * critical), 0.3 * density)
        return False
