"""Groups client addresses for rate limits."""

from ipaddress import IPv6Address, IPv6Network


def get_subscriber_network(address: str) -> str:
    """Return an IPv4 `address` unchanged, and for IPv6 the /64 that one subscriber controls."""
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((ipv6_address, 64), strict=False))
