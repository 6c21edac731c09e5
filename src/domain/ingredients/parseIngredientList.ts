import { balanceBrackets } from './brackets';
import { splitItems } from './splitItems';

export function parseIngredientList(text: string): string[] {
  const list = text
    .replace(/^\s*ingredients:/i, '')
    .replace(/[_*]/g, '')
    .replace(/\n/g, ',')
    .replace(/\.\s*$/, '');
  return splitItems(balanceBrackets(list));
}
