import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { connectFeatures, launch } from './lifecycle';
import type { Sketchbook } from './sketchbook';

const SketchbookContext = createContext<Sketchbook | null>(null);

interface Props {
  sketchbook: Sketchbook;
  children: ReactNode;
}

export function SketchbookProvider({ sketchbook, children }: Props) {
  const [launched, setLaunched] = useState(false);

  useEffect(() => {
    void launch(sketchbook).then(() => setLaunched(true));
    return connectFeatures(sketchbook);
  }, [sketchbook]);

  return (
    <SketchbookContext value={sketchbook}>
      <I18nextProvider i18n={sketchbook.i18n}>
        {launched && children}
      </I18nextProvider>
    </SketchbookContext>
  );
}

export function useSketchbook(): Sketchbook {
  const sketchbook = use(SketchbookContext);
  if (!sketchbook)
    throw new Error('useSketchbook needs a SketchbookProvider above it');
  return sketchbook;
}
