"""A gas over liquid water, in NeqSim's SRK-CPA: its hydrates and its water. It works in °F and psia."""

import functools
import math
from typing import Any, Literal

from neqsim import jneqsim

from models.components import Analysis, pentanes_plus
from units import LB_PER_MMSCF_OF_WATER, kelvin

HydrateModel = Literal["cpa", "pvtsim"]

# NeqSim's name, and the molar mass.
COMPONENTS = {
    "C1": ("methane", 16.043),
    "C2": ("ethane", 30.07),
    "C3": ("propane", 44.097),
    "iC4": ("i-butane", 58.123),
    "nC4": ("n-butane", 58.123),
    "nC5": ("n-pentane", 72.15),
    "N2": ("nitrogen", 28.0134),
    "CO2": ("CO2", 44.01),
    "H2S": ("H2S", 34.081),
}
AIR_MOLAR_MASS = 28.9655
BAR_PER_PSI = 0.0689475729
WATER_PER_100_MOL = 5
CPA_MIXING_RULE = 10
HYDRATE_PHASE = 4


def in_neqsim_components(analysis: Analysis) -> Analysis:
    shares = {key: analysis.get(key, 0) for key in ("C1", "C2", "C3", "iC4", "nC4", "N2", "CO2")}
    shares["nC5"] = pentanes_plus(analysis)
    # Every component keeps a trace, so that one NeqSim system serves every sweet gas.
    gas = {key: max(share, 1e-4) for key, share in shares.items()}
    return gas | ({"H2S": analysis["H2S"]} if analysis.get("H2S") else {})


def gravity(gas: Analysis) -> float:
    return sum(COMPONENTS[key][1] * share for key, share in gas.items()) / sum(gas.values()) / AIR_MOLAR_MASS


def hydrate_temperature(gas: Analysis, psia: float, model: HydrateModel) -> float:
    """The secant method, to about 0.01 °F."""
    degrees_f, slope = 13.5 * math.log(psia) - 30, 0.0057
    margin = _margin(gas, psia, degrees_f, model)
    for _ in range(25):
        if abs(margin) < 5e-5:
            return degrees_f
        step = max(-20, min(20, -margin / slope))
        degrees_f += step
        before, margin = margin, _margin(gas, psia, degrees_f, model)
        if (margin - before) / step > 0:
            slope = (margin - before) / step
    raise ValueError("the hydrate temperature did not converge")


def water_content(gas: Analysis, psia: float, degrees_f: float) -> float:
    """lb/MMscf in the saturated gas."""
    system = _flashed(gas, psia, degrees_f, "cpa")
    if system.getNumberOfPhases() != 2:
        raise ValueError("no free water, or a condensate")
    return LB_PER_MMSCF_OF_WATER * min(system.getPhase(at).getComponent("water").getx() for at in range(2))


def _flashed(gas: Analysis, psia: float, degrees_f: float, model: HydrateModel) -> Any:
    system = _empty_system(tuple(gas), model).clone()
    moles = [*gas.values(), WATER_PER_100_MOL]
    system.setMolarComposition([each / sum(moles) for each in moles])
    system.setTemperature(kelvin(degrees_f))
    system.setPressure(psia * BAR_PER_PSI)
    jneqsim.thermodynamicoperations.ThermodynamicOperations(system).TPflash()
    _check_phases(system)
    return system


def _margin(gas: Analysis, psia: float, degrees_f: float, model: HydrateModel) -> float:
    """ln(water's fugacity in the hydrate / in the fluid), which is zero at the hydrate point."""
    system = _flashed(gas, psia, degrees_f, model)
    jneqsim.thermodynamicoperations.flashops.saturationops.HydrateFormationTemperatureFlash(system).setFug()
    hydrate = system.getPhase(HYDRATE_PHASE)
    hydrate.getComponent("water").fugcoef(hydrate)
    hydrate.getComponent("water").setx(1.0)
    return math.log(hydrate.getFugacity("water") / system.getPhase(0).getFugacity("water"))


def _check_phases(system: Any) -> None:
    """There must be a gas, and at most one condensate and one water phase."""
    count = system.getNumberOfPhases()
    watery = sum(system.getPhase(index).getComponent("water").getx() > 0.5 for index in range(count))
    if watery > 1 or count - watery not in (1, 2):
        raise ValueError("unexpected phases")


@functools.cache
def _empty_system(ids: tuple[str, ...], model: HydrateModel) -> Any:
    system = jneqsim.thermo.system.SystemSrkCPAstatoil(280.0, 50.0)
    if model == "pvtsim":
        # NeqSim picks the hydrate model by this name. Any name but its own gives the PVTsim-type one.
        system.setModelName("CPA with the PVTsim-type hydrate model")
    for name in [*(COMPONENTS[key][0] for key in ids), "water"]:
        system.addComponent(name, 1.0)
    system.setMixingRule(CPA_MIXING_RULE)
    system.setMultiPhaseCheck(True)
    system.setHydrateCheck(True)
    return system
