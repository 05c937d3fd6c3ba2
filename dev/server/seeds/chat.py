from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seeds.ids import get_profile_id, get_seed_id
from yaylov.accounts.models import Profile
from yaylov.chat.schemas import MessageCreate
from yaylov.chat.service import send_message
from yaylov.consultations.schemas import ConsultationCreate
from yaylov.consultations.service import create_consultation
from yaylov.core.context import AppContext

QUESTION = "Assalomu alaykum. Qoʻzilarim ikki kundan beri yoʻtalyapti."
REPLIES = [
    ("vet-3", "Vaalaykum assalom. Nechtasi yoʻtalyapti? Yem yeyaptimi?"),
    ("farmer-1", "Uchtasi. Yem yeyapti, lekin sust."),
    ("vet-3", "Ularni boshqalardan ajrating va haroratini oʻlchab, menga yozing."),
]
REPLY_INTERVAL = timedelta(minutes=12)


async def seed_chat(session: AsyncSession, context: AppContext) -> None:
    """farmer-1 has an answered consultation with vet-3, whose last message is unread."""
    sent_at = context.services.clock.now() - timedelta(days=1)
    conversation_id = get_seed_id("consultation", "farmer-1")
    farmer = await session.get_one(Profile, get_profile_id("farmer-1"))
    question = ConsultationCreate(id=conversation_id, vet_id=get_profile_id("vet-3"), text=QUESTION)
    await create_consultation(session, farmer, question, sent_at)

    for subject, text in REPLIES:
        sent_at += REPLY_INTERVAL
        sender = await session.get_one(Profile, get_profile_id(subject))
        content = MessageCreate(id=get_seed_id("message", text), text=text)
        await send_message(session, conversation_id, sender, content, sent_at)
