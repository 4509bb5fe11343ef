"""What the two CoolProp gas models share: a multi-fluid Helmholtz state, and the split into two phases."""

from typing import TypeAlias

import CoolProp
import numpy as np
from numpy.typing import NDArray
from scipy.optimize import brentq

from models.components import COOLPROP_NAMES, Analysis

Vector: TypeAlias = NDArray[np.float64]
State: TypeAlias = CoolProp.AbstractState

GAS_CONSTANT = 8.314462618


def gas_state(ids: list[str]) -> State:
    """Naming the phase stops CoolProp from searching for it, which is slow and often fails in mixtures."""
    state = CoolProp.AbstractState("HEOS", "&".join(COOLPROP_NAMES[key] for key in ids))
    state.specify_phase(CoolProp.iphase_gas)
    return state


def pressure_slope(state: State) -> float:
    """dP/d(molar density) at constant temperature."""
    return state.first_partial_deriv(CoolProp.iP, CoolProp.iDmolar, CoolProp.iT)


class Fluid:
    """All values are SI and molar. There is one `State`, which the next call overwrites."""

    def __init__(self, analysis: Analysis) -> None:
        self.ids = [key for key, share in analysis.items() if share > 0]
        shares = np.array([analysis[key] for key in self.ids], float)
        self.fractions = shares / shares.sum()
        self._state = gas_state(self.ids)
        self._state.set_mole_fractions(list(self.fractions))
        self.molar_mass = float(self.fractions @ self._constants(CoolProp.imolar_mass))

    @property
    def analysis(self) -> Analysis:
        return {key: 100 * float(fraction) for key, fraction in zip(self.ids, self.fractions)}

    def at_density(self, density: float, temperature: float) -> State:
        self._state.update(CoolProp.DmolarT_INPUTS, density, temperature)
        return self._state

    def _constants(self, key: int) -> Vector:
        return np.array([self._state.get_fluid_constant(index, key) for index in range(len(self.ids))])

    def _ln_fugacity_coefficients(self, state: State) -> Vector:
        return np.log([state.fugacity_coefficient(index) for index in range(len(self.ids))])

    def _wilson_ln_k(self, pressure: float, temperature: float) -> Vector:
        """Wilson's first guess at each component's ratio K of vapour to liquid mole fraction."""
        acentric = self._constants(CoolProp.iacentric_factor)
        coldness = 1 - self._constants(CoolProp.iT_critical) / temperature
        return np.log(self._constants(CoolProp.iP_critical) / pressure) + 5.373 * (1 + acentric) * coldness

    def _split(self, k: Vector) -> tuple[float, Vector, Vector]:
        """Rachford-Rice: the share of moles that is vapour, and the liquid's and the vapour's fractions."""

        def imbalance(vapour_share: float) -> float:
            return self.fractions @ ((k - 1) / (1 + vapour_share * (k - 1)))

        if imbalance(1) >= 0:
            vapour_share = 1.0
        elif imbalance(0) <= 0:
            vapour_share = 0.0
        else:
            vapour_share = brentq(imbalance, 0, 1, xtol=1e-13)
        liquid = self.fractions / (1 + vapour_share * (k - 1))
        vapour = k * liquid
        return vapour_share, liquid / liquid.sum(), vapour / vapour.sum()
