"""The list of domains. Importing it also imports every table and error class."""

from yaylov.account_lifecycle import domain as account_lifecycle
from yaylov.accounts import domain as accounts
from yaylov.admin import domain as admin
from yaylov.auction import domain as auction
from yaylov.bookings import domain as bookings
from yaylov.chat import domain as chat
from yaylov.consultations import domain as consultations
from yaylov.data_export import domain as data_export
from yaylov.farm import domain as farm
from yaylov.health import domain as health
from yaylov.mail import domain as mail
from yaylov.market import domain as market
from yaylov.moderation import domain as moderation
from yaylov.notifications import domain as notifications
from yaylov.photos import domain as photos
from yaylov.realtime import domain as realtime
from yaylov.reference import domain as reference
from yaylov.sync import domain as sync
from yaylov.vets import domain as vets

DOMAINS = (
    accounts.DOMAIN,
    photos.DOMAIN,
    sync.DOMAIN,
    realtime.DOMAIN,
    notifications.DOMAIN,
    chat.DOMAIN,
    moderation.DOMAIN,
    farm.DOMAIN,
    reference.DOMAIN,
    health.DOMAIN,
    vets.DOMAIN,
    bookings.DOMAIN,
    consultations.DOMAIN,
    market.DOMAIN,
    admin.DOMAIN,
    auction.DOMAIN,
    data_export.DOMAIN,
    account_lifecycle.DOMAIN,
    mail.DOMAIN,
)
