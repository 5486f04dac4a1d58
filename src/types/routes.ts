export type TabRoutes = {
  /** `showAllAt` is when 모든 서식 보기 was chosen. */
  Catalogue: { showAllAt: number } | undefined;
  Documents: undefined;
};

export type StackRoutes = {
  Tabs: { screen: keyof TabRoutes } | undefined;
  /** `field` is the key that 수정하기 leads to. */
  Editor: { id: string; field?: string };
  Preview: { id: string };
  Sample: { templateId: string };
  Settings: undefined;
};
