"""Blowdown of a steel vessel through an orifice: a real gas that the wall warms, with no condensation."""

import itertools
import math
from dataclasses import dataclass

import CoolProp
from scipy.integrate import solve_ivp
from scipy.optimize import brentq

from models.fluid import GAS_CONSTANT, State, Vector, gas_state
from models.lumped_gas import LumpedGas
from units import PSI

DISCHARGE_COEFFICIENT = 0.85
BACK_PRESSURE = 14.7 * PSI
STEEL_STRESS = 138e6
STEEL_HEAT_CAPACITY = 7800 * 490  # J/(m3 K)
OUTSIDE_FILM = 5  # W/(m2 K)
MOST_EVALUATIONS = 1200


@dataclass(frozen=True)
class Vessel:
    volume: float
    length_over_diameter: float
    orifice: float


def blowdown_time(gas: LumpedGas, vessel: Vessel, p1: float, t1: float, target: float) -> float:
    if gas.flash(p1, t1).vapour_share < 1:
        raise ValueError("two phases")
    diameter = (4 * vessel.volume / math.pi / vessel.length_over_diameter) ** (1 / 3)
    # Hoop stress at 1.2 times the pressure, 3 mm for corrosion, and never under 8 mm.
    wall = max(0.008, 1.2 * p1 * diameter / 2 / STEEL_STRESS + 0.003)
    area_per_volume = 4 / diameter + math.pi * diameter * diameter / 2 / vessel.volume
    opening = DISCHARGE_COEFFICIENT * math.pi / 4 * vessel.orifice**2
    # Viscosity and conductivity are those of methane at the same density.
    methane = gas_state(["C1"])
    evaluations = itertools.count(1)

    def rates(_: float, values: Vector) -> list[float]:
        if next(evaluations) > MOST_EVALUATIONS:
            raise ValueError("stalled, with the vapour far past its dew point")
        _, ln_density, t_gas, t_wall = values
        density = math.exp(ln_density)
        outflow = opening * _nozzle_flux(gas, density, t_gas) / vessel.volume
        state = gas.at_density(density, t_gas)
        methane.update(CoolProp.DmolarT_INPUTS, density, t_gas)
        heat_flux = _inside_film(state, methane, t_wall - t_gas) * (t_wall - t_gas)
        dp_dt = state.first_partial_deriv(CoolProp.iP, CoolProp.iT, CoolProp.iDmolar)
        cooling = t_gas * dp_dt * outflow / density
        return [
            1,
            -outflow / density,
            (heat_flux * area_per_volume - cooling) / (density * state.cvmolar()),
            (OUTSIDE_FILM * (t1 - t_wall) - heat_flux) / (STEEL_HEAT_CAPACITY * wall),
        ]

    def above_target(_: float, values: Vector) -> float:
        return gas.at_density(math.exp(values[1]), values[2]).p() - target

    setattr(above_target, "terminal", True)
    time_scale = vessel.volume / opening / math.sqrt(GAS_CONSTANT * t1 / gas.molar_mass)
    solution = solve_ivp(
        rates,
        (0, 60 * time_scale),
        # The clock counts in the solver's error norm, so dropping it would move the last digits.
        [0, math.log(gas.as_gas(p1, t1).rhomolar()), t1, t1],
        events=above_target,
        rtol=1e-5,
        atol=1e-6,
        first_step=time_scale / 50,
        max_step=time_scale / 3,
    )
    if len(solution.t_events[0]) == 0:
        raise ValueError("the target is never reached")
    return solution.t_events[0][0]


def _inside_film(gas: State, transport: State, difference: float) -> float:
    """W/(m2 K) by turbulent natural convection, Nu = 0.13 Ra^(1/3), in which the height cancels."""
    conductivity = transport.conductivity()
    buoyancy = 9.81 * abs(gas.isobaric_expansion_coefficient() * difference)
    rayleigh_per_m3 = buoyancy * gas.rhomass() ** 2 * gas.cpmass() / transport.viscosity() / conductivity
    return 0.13 * conductivity * rayleigh_per_m3 ** (1 / 3)


def _nozzle_flux(gas: LumpedGas, density: float, temperature: float) -> float:
    """mol/(m2 s), found by following the isentrope down to the speed of sound or to the back pressure."""
    inlet = gas.at_density(density, temperature)
    if inlet.p() <= BACK_PRESSURE:
        return 0.0
    entropy, enthalpy = inlet.smolar(), inlet.hmolar()
    dt_drho = inlet.first_partial_deriv(CoolProp.iT, CoolProp.iDmolar, CoolProp.iSmolar)
    exponent = dt_drho * density / temperature

    def throat(density_ratio: float) -> State:
        t_throat = temperature * density_ratio**exponent
        for _ in range(20):
            state = gas.at_density(density * density_ratio, t_throat)
            correction = (entropy - state.smolar()) / state.cvmolar()
            t_throat *= math.exp(correction)
            if abs(correction) < 1e-7:
                break
        return gas.at_density(density * density_ratio, t_throat)

    def speed_squared(state: State) -> float:
        return 2 * (enthalpy - state.hmolar()) / gas.molar_mass

    def past_sonic(density_ratio: float) -> float:
        state = throat(density_ratio)
        return speed_squared(state) - state.speed_sound() ** 2

    low = 0.66
    while past_sonic(low) < 0:
        low -= 0.04
        if low < 0.2:
            raise ValueError("no sonic throat")
    ratio = brentq(past_sonic, low, 1, xtol=1e-4)
    if throat(ratio).p() < BACK_PRESSURE:
        ratio = brentq(lambda trial: throat(trial).p() - BACK_PRESSURE, ratio, 1, xtol=1e-9)
    return density * ratio * math.sqrt(max(0, speed_squared(throat(ratio))))
