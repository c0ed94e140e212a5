"""Tables of the search feature."""
