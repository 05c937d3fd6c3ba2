"""Lots, bids and the deals that follow them."""
