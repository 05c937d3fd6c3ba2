from yaylov.core.errors import ConflictError, ForbiddenError, InvalidRequestError


class SellerProfileRequiredError(ForbiddenError):
    """Only an account with a seller profile can list products."""

    reason = "seller_profile_required"


class LicenceRequiredError(ForbiddenError):
    """The category "medicine" needs an approved licence."""

    reason = "licence_required"


class LicenceChangedError(ConflictError):
    """The seller's licence number differs from the reviewed licenceNumber."""

    reason = "licence_changed"


class StockChangedError(ConflictError):
    """expectedStock differs from the current stock, which is params.stock."""

    reason = "stock_changed"


class OutOfStockError(ConflictError):
    """qty exceeds the current stock, which is params.stock."""

    reason = "out_of_stock"


class PriceChangedError(ConflictError):
    """expectedPriceUzs differs from the current price, which is params.priceUzs."""

    reason = "price_changed"


class ProductUnavailableError(ConflictError):
    """The product is paused, hidden or deleted."""

    reason = "product_unavailable"


class DeliveryUnavailableError(ConflictError):
    """The product is offered for pickup only."""

    reason = "delivery_unavailable"


class OwnProductError(ConflictError):
    """A seller cannot order, or message about, their own product."""

    reason = "own_product"


class OrderTotalTooLargeError(InvalidRequestError):
    """priceUzs times qty exceeds 10^12 UZS."""

    reason = "order_total_too_large"


class InvalidOrderTransitionError(ConflictError):
    """The action is not available in the order's status, which is params.status."""

    reason = "invalid_order_transition"
