"""A request that succeeds, for every operation and synced entity type.

The ownership and bad-input tests alter these requests. A new route needs an entry here.
"""

import json
from copy import deepcopy
from dataclasses import dataclass, replace
from datetime import timedelta
from urllib.parse import quote, urlencode
from uuid import uuid4

import httpx

from tests.support import auction, market, vets
from tests.support.admin import build_content, build_write
from tests.support.factories import build_change, build_image
from tests.support.health import TODAY, build_period
from tests.support.operations import OPERATIONS_BY_ID, Operation


@dataclass(frozen=True)
class Example:
    operation: Operation
    client: httpx.AsyncClient
    # "path" holds the path parameter's value, "query" and "body" hold JSON.
    parts: dict

    def get_value(self, location):
        value = self.parts
        for key in location:
            value = value[key]
        return value

    def replace_value(self, location, value):
        copy = replace(self, parts=deepcopy(self.parts))
        copy.get_value(location[:-1])[location[-1]] = value
        return copy

    async def send(self):
        path_value = quote(str(self.parts["path"]), safe="", errors="surrogatepass")
        query = urlencode(self.parts["query"], errors="surrogatepass")
        url = f"{self.operation.fill_path(path_value)}?{query}"
        if self.operation.id == "uploadPhoto":
            return await self.client.put(url, files={"file": build_image()})
        # httpx's own encoder refuses NaN and lone surrogates.
        content = None if self.parts["body"] is None else json.dumps(self.parts["body"])
        headers = {"Content-Type": "application/json"}
        return await self.client.request(
            self.operation.method, url, content=content, headers=headers
        )


def build_example(operation_id, client, path=None, body=None, **query):
    parts = {"path": path and str(path), "query": query, "body": body}
    return Example(OPERATIONS_BY_ID[operation_id], client, parts)


def build_examples(operation_ids, *arguments):
    """`operation_ids` is separated by spaces."""
    return [build_example(operation_id, *arguments) for operation_id in operation_ids.split()]


def build_creation(**fields):
    return {"id": str(uuid4()), **fields}


def list_account_examples(community):
    farmer, photo_id = community.farmer, community.ids["photo"]
    refresh_body = {"refreshToken": community.refresh_token}
    return [
        *build_examples("checkHealth getProfile getReference exportAccount", farmer),
        *build_examples("requestAccountDeletion cancelAccountDeletion", farmer),
        *build_examples("refreshSession signOut", farmer, None, refresh_body),
        *build_examples("uploadPhoto getPhoto", farmer, photo_id),
        build_example("signInWithGoogle", farmer, body={"idToken": "dev:newcomer"}),
        build_example("updateProfile", farmer, body={"name": "Aziz"}),
        build_example("checkAccountErasure", farmer, body={"profileIds": [str(uuid4())]}),
    ]


def list_sync_examples(community):
    farmer, ids = community.farmer, community.ids
    animal = {"animalId": ids["animal"]}
    target = {"targetType": "animal", "targetId": ids["animal"]}
    fields_by_type = {
        "group": {"name": "Dairy"},
        "animal": {
            **{"tag": "0042", "species": "cattle", "sex": "female", "photoId": ids["photo"]},
            **{"weightKg": 90, "weighedOn": TODAY, "birthDate": TODAY},
            **{"groupId": ids["group"], "motherId": ids["animal"], "fatherId": ids["bull"]},
        },
        "weighing": {**animal, "weightKg": 90, "weighedOn": TODAY, "recordedAtMs": 1},
        "breeding": {**animal, "method": "mating", "bredOn": TODAY},
        "dailyYield": {**target, "product": "milk", "date": TODAY, "quantity": 9},
        "flockChange": {
            **{"animalId": ids["flock"], "date": TODAY},
            **{"reason": "born", "headCountChange": 5},
        },
        "healthRecord": {
            **{**animal, "type": "treatment", "date": TODAY},
            **{"medicationName": "Tylosin", "meatWithdrawal": build_period(21)},
        },
        "vaccination": {**animal, "vaccine": "Anthrax", "dueDate": TODAY},
        "feedingPlan": {
            **{**target, "name": "Winter"},
            "items": [{"feed": "Hay", "kgPerDay": 2, "mealsPerDay": 1}],
        },
        "vetContact": {"phone": "+998905554433", "vetId": str(community.vet.profile_id)},
    }
    changes = [build_change(farmer, name, **fields) for name, fields in fields_by_type.items()]
    return [
        build_example("syncRecords", farmer, body={"cursor": 0, "changes": [change]})
        for change in changes
    ]


def list_messaging_examples(community):
    farmer, ids = community.farmer, community.ids
    conversation_id = ids["consultation"]
    message = build_creation(text="Salom", photoId=ids["photo"])
    report = build_creation(targetType="lot", targetId=ids["lot"], reason="fraud")
    return [
        *build_examples("listNotifications countUnreadNotifications", farmer),
        *build_examples("markAllNotificationsRead getNotificationSettings", farmer),
        *build_examples("listConversations countUnreadMessages listBlockedUsers", farmer),
        *build_examples("getConversation closeConversation listMessages", farmer, conversation_id),
        *build_examples("blockUser unblockUser", farmer, community.vet.profile_id),
        build_example("markNotificationRead", farmer, ids["notification"]),
        build_example("updateNotificationCategory", farmer, "orders", {"isEnabled": False}),
        build_example("markConversationRead", community.vet, conversation_id, {"sequence": 1}),
        build_example("sendMessage", farmer, conversation_id, message),
        build_example("createReport", farmer, body=report),
    ]


def list_vet_examples(community):
    farmer, vet, ids = community.farmer, community.vet, community.ids
    animal = {"animalId": ids["animal"]}
    until = (vet.clock.now() + timedelta(hours=2)).isoformat()
    treatment = {"date": TODAY, "diagnosis": "Cough", "meatWithdrawal": build_period(21)}
    entries = [
        build_creation(treatment=treatment | {"medicationName": "Tylosin"}),
        build_creation(vaccination={"doneDate": TODAY, "vaccine": "Anthrax"}),
    ]
    booking = build_creation(slotId=ids["slot"], reason="Cough", **animal)
    consultation = build_creation(vetId=str(vet.profile_id), text="Cough", **animal)
    return [
        *build_examples("getVet listVetSlots", farmer, vet.profile_id),
        *build_examples("listVets getOwnVetProfile getOwnSchedule listOwnSlots", vet),
        *build_examples("getBooking confirmBooking openBookingConversation", vet, ids["booking"]),
        build_example("declineBooking", vet, ids["booking"], {"note": "Away"}),
        build_example("cancelBooking", farmer, ids["booking"], {"note": "Away"}),
        *build_examples("getConsultation getConsultationAnimal", vet, ids["consultation"]),
        build_example("saveOwnVetProfile", vet, body=vets.APPLICATION),
        build_example("setEmergencyAvailability", vet, body={"until": until}),
        build_example("saveOwnSchedule", vet, body={"periods": [vets.build_period(4)]}),
        build_example("blockOwnSlots", vet, body={"slotIds": [ids["slot"]], "isBlocked": True}),
        build_example("listBookings", vet, party="vet"),
        build_example("createBooking", farmer, body=booking),
        build_example(
            "completeBooking", vet, ids["started_booking"], animal | {"entries": entries}
        ),
        build_example("getBookingAnimal", vet, ids["started_booking"]),
        build_example("setBookingAnimal", farmer, ids["booking"], animal),
        build_example("createConsultation", farmer, body=consultation),
        build_example("setConsultationAnimal", farmer, ids["consultation"], animal),
    ]


def list_market_examples(community):
    farmer, seller, ids = community.farmer, community.seller, community.ids
    photo = {"photoId": ids["seller_photo"]}
    order = market.build_order({"id": ids["product"], "priceUzs": market.PRICE_UZS})
    return [
        *build_examples("getSeller listOwnProducts searchProducts getOrderOverview", seller),
        *build_examples("getOrder cancelOrder openOrderConversation", farmer, ids["order"]),
        build_example("saveSeller", seller, body=market.SHOP),
        build_example("createProduct", seller, body=market.build_product(**photo)),
        build_example("getProduct", seller, ids["inactive_product"]),
        build_example("updateProduct", seller, ids["product"], {"priceUzs": 5000, **photo}),
        build_example("deleteProduct", seller, ids["product"]),
        build_example("openProductConversation", farmer, ids["product"]),
        build_example("placeOrder", farmer, body=order),
        build_example("listOrders", seller, role="seller"),
        build_example("acceptOrder", seller, ids["order"]),
        build_example("declineOrder", seller, ids["order"], {"reason": "Sold out"}),
        build_example("shipOrder", seller, ids["accepted_order"]),
        build_example("receiveOrder", farmer, ids["shipped_order"]),
    ]


def list_auction_examples(community):
    farmer, ids = community.farmer, community.ids
    lot = build_creation(
        animalId=ids["bull"],
        startPriceUzs=auction.START_PRICE_UZS,
        stepUzs=auction.STEP_UZS,
        endsAt=(farmer.clock.now() + auction.LOT_DURATION).isoformat(),
    )
    bid = build_creation(amountUzs=auction.START_PRICE_UZS)
    return [
        *build_examples("listLots getDealCounts", farmer),
        *build_examples("getLot listBids", farmer, ids["lot"]),
        *build_examples("confirmDeal declineDeal openDealConversation", farmer, ids["won_lot"]),
        build_example("createLot", farmer, body=lot),
        build_example("withdrawLot", community.seller, ids["lot"]),
        build_example("placeBid", farmer, ids["lot"], bid),
    ]


def list_admin_examples(community):
    admin, ids, applicant_id = community.admin, community.ids, community.applicant.profile_id
    version, reason = {"version": ids["item_version"]}, {"reason": "Forged licence"}
    item_write = build_write(ids["item_version"], build_content())
    approval = {"licenceNumber": "L-1", "rejectionReason": None}
    verification = {"submittedAt": admin.clock.now().isoformat()}
    return [
        *build_examples("getAdminOverview getQueueCounts listAuditRecords", admin),
        *build_examples("listSuspensions listPendingDeletions", admin),
        *build_examples("saveItemDraft publishItem", admin, ids["item"], item_write),
        *build_examples("discardItemDraft retireItem", admin, ids["item"], version),
        build_example("listEditableItems", admin, kind="medication"),
        build_example("listVetReviews", admin, status="pending"),
        build_example("listLicenceReviews", admin, status="pending"),
        build_example("listReportReviews", admin, isResolved=False),
        build_example("checkContentRules", admin, body={"kind": "feed", "content": {}}),
        build_example("checkDoses", admin, body=build_content()),
        build_example("getEditableItem", admin, ids["item"]),
        build_example("verifyVet", admin, applicant_id, verification),
        build_example("rejectVet", admin, applicant_id, reason),
        build_example("revokeVet", admin, community.vet.profile_id, reason),
        build_example("decideLicence", admin, applicant_id, approval),
        build_example("resolveReport", admin, ids["report"], {"action": "hide", **reason}),
        build_example("restoreHiddenProduct", admin, ids["product"]),
        build_example("reinstateAccount", admin, community.suspended_user.profile_id),
    ]


def list_examples(community):
    """The order is the same for every community."""
    return [
        *list_account_examples(community),
        *list_sync_examples(community),
        *list_messaging_examples(community),
        *list_vet_examples(community),
        *list_market_examples(community),
        *list_auction_examples(community),
        *list_admin_examples(community),
    ]


def is_accepted(response):
    """A sync reports a refused change in a successful response."""
    is_sync = response.url.path == "/sync"
    return response.is_success and not (is_sync and response.json()["rejections"])
