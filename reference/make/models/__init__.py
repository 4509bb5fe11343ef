"""The physical models that give the reference answers. Each raises ValueError where it has no answer."""
