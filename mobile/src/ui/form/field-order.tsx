import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

interface Order {
  inputs: readonly TextInput[];
  setInputs: (change: (inputs: readonly TextInput[]) => readonly TextInput[]) => void;
  onSubmit: () => void;
}

const OrderContext = createContext<Order | null>(null);

/** Knows a form's text inputs, in the order in which they appeared. */
export function FieldOrder({ onSubmit, children }: { onSubmit: () => void; children: ReactNode }) {
  const [inputs, setInputs] = useState<readonly TextInput[]>([]);
  return <OrderContext value={{ inputs, setInputs, onSubmit }}>{children}</OrderContext>;
}

/** Makes Return move to the next input, or submit from the last. */
export function useReturnKey(input: TextInput | null): TextInputProps {
  const order = use(OrderContext);
  const setInputs = order?.setInputs;

  useEffect(() => {
    if (!input || !setInputs) return;
    setInputs((inputs) => [...inputs, input]);
    return () => setInputs((inputs) => inputs.filter((other) => other !== input));
  }, [input, setInputs]);

  if (!order || !input) return {};
  const next = order.inputs[order.inputs.indexOf(input) + 1];
  return next
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => next.focus() }
    : { enterKeyHint: 'done', onSubmitEditing: () => order.onSubmit() };
}
