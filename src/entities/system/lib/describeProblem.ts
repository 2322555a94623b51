import type { TFunction } from 'i18next';
import type { ConnectionProblem } from '../../../shared/api';

export function describeProblem(t: TFunction, problem: ConnectionProblem) {
  return {
    title: t(`connection.problem.${problem}.title`),
    advice: t(`connection.problem.${problem}.advice`),
  };
}
