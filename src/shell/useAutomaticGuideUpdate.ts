export function useAutomaticGuideUpdate(): void {}
