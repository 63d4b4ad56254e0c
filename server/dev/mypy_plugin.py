"""Makes mypy check the keyword arguments of `Transaction.update_record` against its model."""

from collections.abc import Callable

from mypy.nodes import ARG_NAMED_OPT, RefExpr, TypeInfo, Var
from mypy.plugin import MethodSigContext, Plugin
from mypy.types import FunctionLike, Instance, Type, get_proper_type

UPDATE_RECORD = "kervan.common.database.transaction.Transaction.update_record"
MAPPED = "sqlalchemy.orm.base.Mapped"
POSITIONAL_COUNT = 2


def get_column_types(model: TypeInfo) -> dict[str, Type]:
    column_types: dict[str, Type] = {}
    for base in model.mro:
        for name, symbol in base.names.items():
            declared = get_proper_type(symbol.type) if isinstance(symbol.node, Var) else None
            if isinstance(declared, Instance) and declared.type.fullname == MAPPED:
                column_types[name] = declared.args[0]
    return column_types


def build_signature(context: MethodSigContext) -> FunctionLike:
    """Replaces `**values` with one optional argument per column if the model is a class name."""
    signature = context.default_signature
    model = context.args[0][0]
    if not isinstance(model, RefExpr) or not isinstance(model.node, TypeInfo):
        return signature
    column_types = get_column_types(model.node)
    return signature.copy_modified(
        arg_types=[*signature.arg_types[:POSITIONAL_COUNT], *column_types.values()],
        arg_kinds=[*signature.arg_kinds[:POSITIONAL_COUNT], *[ARG_NAMED_OPT] * len(column_types)],
        arg_names=[*signature.arg_names[:POSITIONAL_COUNT], *column_types],
    )


class UpdateRecordPlugin(Plugin):
    def get_method_signature_hook(
        self, fullname: str
    ) -> Callable[[MethodSigContext], FunctionLike] | None:
        return build_signature if fullname == UPDATE_RECORD else None


def plugin(_version: str) -> type[Plugin]:
    """Returns the plugin class. mypy requires the entry point to have this name."""
    return UpdateRecordPlugin
