// Chooses who reads a message: Undo, the configured model or the built-in interpreter.
import { asksToUndo, interpret } from '../interpreter/index.ts';
import type { LastAction } from '../repositories/undo.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { ModelContext } from '../schemas/model.ts';
import { createForecaster } from '../weather/forecaster.ts';
import { chatCompletionsModel, modelFault } from './model/chat-completions.ts';
import { vetFreeText } from './model/free-text.ts';
import { planRefusal, planTurn, planUndo, type PlannedTurn } from './turn.ts';

/** `lastAction` is needed only for a message that asks to undo. Throws `model_failed`. */
type Responder = (
  message: string,
  context: ModelContext,
  lastAction: LastAction | null,
) => Promise<PlannedTurn>;

export function createResponder(env: Record<string, string>): Responder {
  const forecaster = createForecaster(env);
  const configured = env.MODEL_URL ? chatCompletionsModel(env) : null;

  const plan: Responder = async (message, context, lastAction) => {
    if (asksToUndo(message)) return planUndo(lastAction, context);
    if (!configured) return planTurn(message, interpret(message, context), context, forecaster);

    const answer = await configured(message, context);
    const vetted = answer.text ? vetFreeText(answer.text, message, context) : answer;
    return planTurn(message, vetted, context, forecaster);
  };

  return (message, context, lastAction) =>
    plan(message, context, lastAction).catch((error: unknown) => {
      // An id that is not the user's own is one that the model made up.
      const atFault = !(error instanceof BrollyError) || (configured && error.code === 'not_found');
      if (atFault) throw modelFault(error);
      return planRefusal(error, context);
    });
}
