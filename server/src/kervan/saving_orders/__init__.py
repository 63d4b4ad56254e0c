"""Standing orders that buy gold, silver or currency with TRY."""
