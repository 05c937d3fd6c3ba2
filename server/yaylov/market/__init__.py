"""The goods market: sellers, products and orders."""
