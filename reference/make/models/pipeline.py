"""Blowdown of a pipeline through a vent at one end: isothermal flow with wall friction, on CoolProp's Z."""

import math
from dataclasses import dataclass

import numpy as np
from scipy.integrate import solve_ivp

from models.fluid import Vector
from models.mixture import Mixture
from units import INCH, PSI

CELLS = 24
DISCHARGE_COEFFICIENT = 0.85
HEAT_CAPACITY_RATIO = 1.28
BACK_PRESSURE = 14.696 * PSI
ROUGHNESS = 0.0007 * INCH


@dataclass(frozen=True)
class Pipeline:
    bore: float
    length: float
    vent: float


def blowdown_time(gas: Mixture, line: Pipeline, p1: float, temperature: float, target: float) -> float:
    """The time for the closed far end to reach the target."""
    pressures = np.linspace(0.5 * BACK_PRESSURE, 1.02 * p1, 40)
    densities = np.array([gas.one_phase(pressure, temperature).rhomass() for pressure in pressures])
    # Darcy's factor in fully turbulent flow.
    friction = (2 * math.log10(3.7 * line.bore / ROUGHNESS)) ** -2
    # The cells shorten towards the vent, where the pressure falls fastest.
    edges = line.length * (1 - np.linspace(1, 0, CELLS + 1) ** 2)
    widths = np.diff(edges)
    spacings = np.diff(edges[:-1] + widths / 2)
    opening = DISCHARGE_COEFFICIENT * (line.vent / line.bore) ** 2

    def rates(_: float, density: Vector) -> Vector:
        pressure = np.interp(density, densities, pressures)
        fall = pressure[:-1] - pressure[1:]
        conductance = np.sqrt(line.bore * (density[:-1] + density[1:]) / (friction * spacings))
        # The square root of the fall, smoothed below 1 Pa so that its slope stays finite.
        between_cells = conductance * fall / (fall * fall + 1) ** 0.25
        vented = opening * _nozzle_flux(pressure[-1], density[-1])
        return -np.diff(np.r_[0, between_cells, vented]) / widths

    def above_target(_: float, density: Vector) -> float:
        return np.interp(density[0], densities, pressures) - target

    setattr(above_target, "terminal", True)
    start = np.full(CELLS, np.interp(p1, pressures, densities))
    return solve_ivp(rates, (0, 1e7), start, "BDF", events=above_target, rtol=1e-6, atol=1e-7).t_events[0][0]


def _nozzle_flux(pressure: float, density: float) -> float:
    """kg/(m2 s) through an ideal nozzle, choked or not."""
    k = HEAT_CAPACITY_RATIO
    ratio = min(1, max(BACK_PRESSURE / pressure, (2 / (k + 1)) ** (k / (k - 1))))
    expansion = ratio ** (2 / k) - ratio ** (1 + 1 / k)
    return math.sqrt(max(0, 2 * k / (k - 1) * density * pressure * expansion))
