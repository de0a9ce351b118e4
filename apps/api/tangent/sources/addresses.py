"""Resolution of a host to addresses that are safe for the server to connect to."""

import socket
from collections.abc import Callable
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

from tangent.sources.errors import HostUnreachableError, SourceError

Resolver = Callable[[str], list[str]]

_NAT64_NETWORK = IPv6Network("64:ff9b::/96")
_GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")


def resolve_host(host: str) -> list[str]:
    return [str(entry[4][0]) for entry in socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)]


def resolve_public_addresses(host: str, resolver: Resolver) -> list[str]:
    """Return the addresses of `host`, or raise `SourceError` unless all of them are public."""
    try:
        addresses = [str(ip_address(host))]
    except ValueError:
        try:
            addresses = list(dict.fromkeys(resolver(host)))
        except (OSError, UnicodeError):
            addresses = []
    if not addresses:
        raise HostUnreachableError(f"Couldn't find {host}. Check the link.")
    if not all(_is_public(ip_address(address)) for address in addresses):
        raise SourceError(f"{host} isn't a public address, so nothing can be imported from it.")
    return addresses


def _is_public(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv6Address):
        if address in _NAT64_NETWORK:
            return _is_public(IPv4Address(address.packed[-4:]))
        if embedded_address := address.ipv4_mapped or address.sixtofour:
            return _is_public(embedded_address)
        return address in _GLOBAL_UNICAST_NETWORK and address.is_global
    return address.is_global and not address.is_multicast
