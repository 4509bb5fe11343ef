"""Ideal-gas heat capacities, against which the flash's fits are tested."""

from CoolProp.CoolProp import PropsSI

from cases import Row
from models.components import COOLPROP_NAMES
from models.fluid import GAS_CONSTANT

FLASHED_IDS = ["C1", "C2", "C3", "nC4", "nC5", "C6plus", "N2", "CO2", "H2S"]


def over_r(row: int) -> Row:
    """cp/R at every 10 K from 170."""
    kelvins = 170 + 10 * row
    state = "T", kelvins, "Dmolar", 1e-9
    molar = {key: PropsSI("Cp0molar", *state, COOLPROP_NAMES[key]) for key in FLASHED_IDS}
    return {"t_k": kelvins, **{key: f"{cp / GAS_CONSTANT:.5f}" for key, cp in molar.items()}}
