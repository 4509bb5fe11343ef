"""The random cases. Each function draws one case and gives its row, or raises ValueError to be redrawn."""

Row = dict[str, str | float]
