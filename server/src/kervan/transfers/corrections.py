"""A correction is stored only in the ledger, so the status of its transfer remains `sent`."""

from kervan.ledger.corrections import SELECT_CORRECTED_ENTRY_IDS
from kervan.ledger.models import Posting
from kervan.transfers.models import Transfer

# Costs one index lookup for each transfer. A long history uses `fetch_corrected_subject_ids`.
IS_CORRECTED = SELECT_CORRECTED_ENTRY_IDS.where(Posting.subject_id == Transfer.entry_id).exists()
