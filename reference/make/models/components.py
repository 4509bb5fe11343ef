"""The components of a gas analysis, under the ids that the app and the tables use."""

Analysis = dict[str, float]
"""Mol % by component id."""

# Hexanes-plus is taken as n-hexane.
COOLPROP_NAMES = {
    "C1": "Methane",
    "C2": "Ethane",
    "C3": "Propane",
    "iC4": "IsoButane",
    "nC4": "n-Butane",
    "iC5": "Isopentane",
    "nC5": "n-Pentane",
    "C6plus": "n-Hexane",
    "N2": "Nitrogen",
    "CO2": "CarbonDioxide",
    "H2S": "HydrogenSulfide",
    "air": "Air",
    "He": "Helium",
    "H2": "Hydrogen",
    "O2": "Oxygen",
    "Ar": "Argon",
}
MAIN_IDS = ["C1", "C2", "C3", "iC4", "nC4", "iC5", "nC5", "C6plus", "N2", "CO2", "H2S", "air"]
AIR = {"N2": 78.12, "O2": 20.96, "Ar": 0.92}


def blend(base: Analysis, added: Analysis) -> Analysis:
    """The added mol %, with `base` making up the rest."""
    rest = 1 - sum(added.values()) / 100
    return {key: base.get(key, 0) * rest + added.get(key, 0) for key in base | added}


def with_air_split(analysis: Analysis) -> Analysis:
    """CoolProp cannot mix its air with other fluids, so a mixture takes air's three parts instead."""
    air = analysis.get("air", 0)
    parts = {key: analysis.get(key, 0) + air * share / 100 for key, share in AIR.items()}
    return analysis | parts | {"air": 0}


def pentanes_plus(analysis: Analysis) -> float:
    """The mol % of n-pentane that weighs as much as the pentanes and hexanes."""
    return analysis.get("iC5", 0) + analysis.get("nC5", 0) + 1.2 * analysis.get("C6plus", 0)
