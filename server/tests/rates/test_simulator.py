from tests.support.markets import publish_prices
from tests.support.simulator import submit_simulator_form


def test_simulator_moves_prices(bank):
    publish_prices(bank, USD=("40", "41"))

    assert "<td>42.000000</td>" in submit_simulator_form(bank, "rates/move", percent=5).text
