from sqlmodel import col

from yaylov.domain import Domain
from yaylov.market.jobs import JOBS
from yaylov.market.models import Product
from yaylov.market.order_router import order_router
from yaylov.market.photo_access import can_view_product_photo
from yaylov.market.product_router import product_router, seller_router
from yaylov.moderation.models import ReportTargetType
from yaylov.moderation.service import ReportTarget

DOMAIN = Domain(
    routers=[seller_router, product_router, order_router],
    jobs=JOBS,
    photo_access_rules=[can_view_product_photo],
    report_targets=[
        ReportTarget(ReportTargetType.PRODUCT, col(Product.id), col(Product.seller_id))
    ],
)
