"""The duty of a gas chiller, with condensation."""

from cases import Row
from cases.gases import Family
from draws import Draws
from models.mixture import Mixture
from units import BTU, MOL_PER_MMSCF, PSI, kelvin


def chiller(gases: Family, draw: Draws) -> Row:
    gas = Mixture(gases.draw(draw, 0, 0.66))
    psia = round(draw.uniform(150, 1215))
    t_in = round(draw.uniform(10, 120))
    return _duty(gases, gas, psia, t_in, t_out=max(-35, t_in - round(draw.uniform(15, 90))))


def rich_chiller(gases: Family, draw: Draws) -> Row:
    gas = Mixture(gases.draw(draw, 0.6, 0.85))
    psia = round(draw.uniform(250, 1215))
    t_in = round(draw.uniform(10, 120))
    return _duty(gases, gas, psia, t_in, t_out=max(-40, t_in - round(draw.uniform(20, 110))))


def _duty(gases: Family, gas: Mixture, psia: float, t_in: float, t_out: float) -> Row:
    warm, cold = (gas.equilibrium(psia * PSI, kelvin(degrees_f)).enthalpy for degrees_f in (t_in, t_out))
    return {
        **gases.columns(gas.gravity, gas.analysis),
        "p_psia": psia,
        "t_in_f": t_in,
        "t_out_f": t_out,
        "btu_h_per_mmscfd": round((warm - cold) * MOL_PER_MMSCF / 24 / BTU),
    }
