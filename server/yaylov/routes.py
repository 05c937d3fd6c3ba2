"""Assembles the domains' routers."""

from fastapi import APIRouter, Depends
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from yaylov.accounts.dependencies import get_current_profile
from yaylov.core import healthz
from yaylov.realtime.routing import SocketProtocol
from yaylov.registry import DOMAINS


def get_operation_id(route: APIRoute) -> str:
    """The route function's name in camelCase, which names the generated client's function."""
    return to_camel(route.name)


def create_api_router() -> APIRouter:
    api_router = APIRouter(generate_unique_id_function=get_operation_id)
    api_router.include_router(healthz.router)
    for domain in DOMAINS:
        for router in domain.public_routers:
            api_router.include_router(router)
        for router in domain.routers:
            api_router.include_router(router, dependencies=[Depends(get_current_profile)])
    return api_router


def create_socket_protocol() -> SocketProtocol:
    return SocketProtocol([router for domain in DOMAINS for router in domain.socket_routers])
