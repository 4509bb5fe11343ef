"""Seeded random draws. A table's rows depend on the order of its draws, so reordering them redraws it."""

import math
from collections.abc import Sequence
from typing import TypeVar

import numpy as np

T = TypeVar("T")


class Draws:
    def __init__(self, *seed: int) -> None:
        self._generator = np.random.default_rng(seed)

    def uniform(self, low: float, high: float) -> float:
        return float(self._generator.uniform(low, high))

    def log_uniform(self, low: float, high: float) -> float:
        return math.exp(self.uniform(math.log(low), math.log(high)))

    def chance(self, probability: float) -> bool:
        return self.uniform(0, 1) < probability

    def pick(self, options: Sequence[T]) -> T:
        return options[self._generator.integers(len(options))]

    def pick_several(self, options: Sequence[T], count: int) -> list[T]:
        return [options[index] for index in self._generator.permutation(len(options))[:count]]

    def shares(self, count: int) -> list[float]:
        """Fractions that add up to 1, with every split equally likely."""
        return self._generator.dirichlet(np.ones(count)).tolist()
