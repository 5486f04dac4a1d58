export type TabRoutes = { Catalogue: undefined; Documents: undefined };

export type StackRoutes = {
  Tabs: { screen: keyof TabRoutes } | undefined;
  /** `field` is the key that 수정하기 leads to. */
  Editor: { id: string; field?: string };
  Preview: { id: string };
  Settings: undefined;
};
