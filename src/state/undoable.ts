/** The changes to a tool's inputs that offer Undo. */
import isEqual from 'fast-deep-equal';
import { scaledAnalysis } from '@/calc';
import { receive, type Delivery } from '@/domain/delivery';
import { applyEdits, keptOnReset, mergeEdits } from '@/domain/edits';
import { buildForm } from '@/domain/form';
import type { ToolDef, ToolValues } from '@/domain/toolDef';
import { replaceInputs, valuesOf } from './inputs';
import { currentSettings } from './settings';
import { offerUndo, useToastStore } from './toast';
import { currentResult } from './toolResult';

/** Changes these tools at once, and offers Undo on one tool's screen. */
function changeWithUndo(
  text: string,
  shownOn: ToolDef,
  tools: readonly ToolDef[],
  change: (tool: ToolDef) => ToolValues,
): void {
  const changes = tools.map((tool) => ({ tool, before: valuesOf(tool), after: change(tool) }));
  // A repeat changes nothing, and must not spoil the first one's Undo.
  const isRepeat =
    useToastStore.getState().undo?.toolId === shownOn.id &&
    changes.every(({ before, after }) => isEqual(before, after));
  if (isRepeat) return;
  for (const { tool, after } of changes) replaceInputs(tool, after);
  offerUndo({
    text,
    toolId: shownOn.id,
    // A result's unit may have been picked since.
    restore: () =>
      changes.forEach(({ tool, before, after }) =>
        replaceInputs(tool, mergeEdits(after, valuesOf(tool), before)),
      ),
  });
}

export function resetInputs(tool: ToolDef): void {
  changeWithUndo('Inputs reset', tool, [tool], () =>
    keptOnReset(buildForm(tool, valuesOf(tool), currentSettings())),
  );
}

export function clearAnalysis(tool: ToolDef): void {
  const shares = tool.inputs.filter(({ share }) => share);
  const emptied = Object.fromEntries(
    shares.map(({ key, defaultUnit }) => [key, { value: '', unit: defaultUnit }]),
  );
  changeWithUndo('Analysis cleared', tool, [tool], () =>
    applyEdits(tool, valuesOf(tool), emptied, currentSettings().unitSystem),
  );
}

export function scaleAnalysis(tool: ToolDef): void {
  const { form, result } = currentResult(tool);
  changeWithUndo('Analysis scaled to 100 %', tool, [tool], () => ({
    ...form.values,
    ...scaledAnalysis(form, result),
  }));
}

/** The receivers' rows must have been read. A lone receiver opens next, so its screen has the Undo. */
export function handOver(from: ToolDef, delivery: Delivery): void {
  const [first = from, ...others] = delivery.to;
  const [text, shownOn] =
    others.length > 0 ? [`Sent to ${delivery.to.length} tools`, from] : [`Sent to ${first.name}`, first];
  changeWithUndo(text, shownOn, delivery.to, (tool) =>
    receive(tool, valuesOf(tool), delivery, currentSettings().unitSystem),
  );
}
