"""The water that saturated gas holds, with CO2 and H2S out to the app's limits."""

from cases import Row
from cases.described import MOST, amount_columns, hydrocarbons
from draws import Draws
from models.components import blend
from models.hydrate import in_neqsim_components, water_content


def acid_gas_water(draw: Draws) -> Row:
    added = {"N2": draw.uniform(0, 3)} | {key: draw.uniform(0, MOST[key]) for key in ("CO2", "H2S")}
    analysis = blend(hydrocarbons(draw), {key: round(share, 2) for key, share in added.items()})
    psia = round(draw.uniform(1000, 5000) if draw.chance(0.5) else draw.uniform(100, 1500))
    degrees_f = round(draw.uniform(60, 220), 1)
    water = water_content(in_neqsim_components(analysis), psia, degrees_f)
    return amount_columns(analysis) | {"p_psia": psia, "t_f": degrees_f, "water_lb_mmscf": f"{water:.5g}"}
