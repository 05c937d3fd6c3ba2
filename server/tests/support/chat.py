from uuid import uuid4

from yaylov.chat.service import open_conversation
from yaylov.notifications.kinds import SubjectType


async def create_conversation(context, initiator, recipient, **overrides):
    """Returns the id of a consultation, unless `subject_type` is overridden."""
    defaults = {
        "subject_type": SubjectType.CONSULTATION,
        "subject_id": uuid4(),
        "subject_title": "Cough",
    }
    async with context.begin_session() as session:
        conversation = await open_conversation(
            session,
            initiator_id=initiator.profile_id,
            recipient_id=recipient.profile_id,
            now=context.services.clock.now(),
            **defaults | overrides,
        )
    return str(conversation.id)


async def post_message(client, conversation_id, **fields):
    body = {"id": str(uuid4()), "text": "Salom"} | fields
    return await client.post(f"/conversations/{conversation_id}/messages", json=body)


async def send_message(client, conversation_id, **fields):
    return (await post_message(client, conversation_id, **fields)).raise_for_status().json()


async def get_conversation(client, conversation_id):
    return (await client.get(f"/conversations/{conversation_id}")).raise_for_status().json()


async def list_messages(client, conversation_id):
    response = await client.get(f"/conversations/{conversation_id}/messages")
    return response.raise_for_status().json()["items"]
