"""Rebuilds heat_capacity.csv, and the tables in the folders wide, service and described."""

import argparse
import contextlib
import csv
from collections.abc import Callable
from functools import partial
from pathlib import Path
from typing import NamedTuple

from cases import Row, blowdowns, chilling, expansion, heat_capacity, hydrates, water, z
from cases.described import DESCRIBED
from cases.gases import SWEET, Family
from draws import Draws

REFERENCE = Path(__file__).resolve().parent.parent


class Table(NamedTuple):
    row_count: int
    # It is given the row's number, for the tables whose kinds of case take turns.
    draw_row: Callable[[int], Row]


def alike(case: Callable[[Draws], Row], draw: Draws) -> Callable[[int], Row]:
    return lambda _: case(draw)


def of(gases: Family, case: Callable[[Family, Draws], Row], draw: Draws) -> Callable[[int], Row]:
    return lambda _: case(gases, draw)


# Each table has its own seed, so that it can be rebuilt alone.
TABLES = {
    "heat_capacity": Table(24, heat_capacity.over_r),
    "wide/blowdown": Table(1000, of(SWEET, blowdowns.blowdown, Draws(1, 876))),
    "wide/chiller": Table(1000, of(SWEET, chilling.chiller, Draws(1, 739))),
    "wide/expander": Table(1500, of(SWEET, expansion.expander, Draws(1, 855))),
    "wide/hydrate": Table(2500, alike(hydrates.hydrate, Draws(1, 1379))),
    "wide/letdown": Table(2000, of(SWEET, expansion.letdown, Draws(1, 765))),
    "wide/pipeline": Table(600, partial(blowdowns.sales_pipeline, Draws(1))),
    "wide/z_analysis": Table(2000, alike(z.z_analysis, Draws(1, 1085))),
    "wide/z_blends": Table(2500, partial(z.z_blends, Draws(1, 849))),
    "wide/z_gravity": Table(2000, of(SWEET, z.z_gravity, Draws(1, 991))),
    "service/any_pipeline": Table(1500, of(SWEET, blowdowns.any_pipeline, Draws(1, 1277))),
    "service/choke": Table(1500, of(SWEET, expansion.choke, Draws(1, 522))),
    "service/edge_blowdown": Table(600, of(SWEET, blowdowns.edge_blowdown, Draws(1, 1376))),
    "service/hydrate": Table(1500, alike(hydrates.any_hydrate, Draws(1, 1379))),
    "service/jt_skid": Table(1500, of(SWEET, expansion.jt_skid, Draws(1, 744))),
    "service/rich_chiller": Table(1500, of(SWEET, chilling.rich_chiller, Draws(1, 1256))),
    "described/blowdown": Table(1000, of(DESCRIBED, blowdowns.blowdown, Draws(2, 1))),
    "described/edge_blowdown": Table(600, of(DESCRIBED, blowdowns.edge_blowdown, Draws(2, 2))),
    "described/pipeline": Table(1500, of(DESCRIBED, blowdowns.any_pipeline, Draws(2, 3))),
    "described/chiller": Table(1000, of(DESCRIBED, chilling.chiller, Draws(2, 4))),
    "described/rich_chiller": Table(2000, of(DESCRIBED, chilling.rich_chiller, Draws(2, 5))),
    "described/expander": Table(2000, of(DESCRIBED, expansion.expander, Draws(2, 6))),
    "described/letdown": Table(2500, of(DESCRIBED, expansion.letdown, Draws(2, 7))),
    "described/choke": Table(2500, of(DESCRIBED, expansion.choke, Draws(2, 8))),
    "described/jt_skid": Table(2000, of(DESCRIBED, expansion.jt_skid, Draws(2, 9))),
    "described/z": Table(3000, of(DESCRIBED, z.z_gravity, Draws(2, 10))),
    "described/hydrate": Table(2500, alike(partial(hydrates.described_hydrate, is_sour=False), Draws(2, 11))),
    "described/sour_hydrate": Table(
        1500, alike(partial(hydrates.described_hydrate, is_sour=True), Draws(2, 12))
    ),
    "described/water": Table(1000, alike(water.acid_gas_water, Draws(2, 13))),
}


def draw_rows(table: Table) -> list[Row]:
    """A case that has no answer is replaced by the next draw."""
    rows: list[Row] = []
    while len(rows) < table.row_count:
        with contextlib.suppress(ValueError):
            rows.append(table.draw_row(len(rows)))
    return rows


def write(path: Path, rows: list[Row]) -> None:
    with path.open("w", newline="") as file:
        writer = csv.DictWriter(file, list(rows[0]), lineterminator="\n")
        writer.writeheader()
        writer.writerows(rows)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("tables", nargs="*", metavar="TABLE", help="such as wide/letdown; all by default")
    names = parser.parse_args().tables or list(TABLES)
    if unknown := [name for name in names if name not in TABLES]:
        parser.error(f"there is no table {unknown[0]}. Choose from {', '.join(TABLES)}.")
    for name in dict.fromkeys(names):
        write(REFERENCE / f"{name}.csv", draw_rows(TABLES[name]))
        print(f"Wrote {name}.csv", flush=True)


if __name__ == "__main__":
    main()
