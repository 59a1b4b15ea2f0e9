import { OperatorNode, PrimitiveValueListNode, type BinaryOperationNode } from 'kysely';

/**
 * Recognises `in` and `not in` against a list of values. Both dialects bind such a list as one parameter, so that it
 * may be empty or huge, and the statement's text (and its cached plan) stays the same whatever the length.
 */
export function inList(node: BinaryOperationNode): { values: readonly unknown[]; negated: boolean } | undefined {
  if (!OperatorNode.is(node.operator) || !PrimitiveValueListNode.is(node.rightOperand)) return undefined;
  const { operator } = node.operator;
  if (operator !== 'in' && operator !== 'not in') return undefined;
  return { values: node.rightOperand.values, negated: operator === 'not in' };
}
