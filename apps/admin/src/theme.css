@import '@fontsource-variable/inter';
@import 'tailwindcss' source('.');

@theme {
  --font-sans: 'Inter Variable', system-ui, sans-serif;

  --color-*: initial;
  --color-white: #ffffff;
  --color-primary: #c2410c;
  --color-primary-pressed: #9a3412;
  --color-primary-tint: #fff7ed;
  --color-primary-border: #fed7aa;
  --color-accent: #f27a18;
  --color-navy: #1a2235;
  --color-page: #f0f2f5;
  --color-subtle: #f8fafc;
  --color-border: #e2e8f0;
  --color-control-border: #b6c2d2;
  --color-ink: #0f172a;
  --color-body: #334155;
  --color-muted: #5b6b82;
  --color-success: #047857;
  --color-success-fill: #ecfdf5;
  --color-success-border: #a7f3d0;
  --color-warning: #b45309;
  --color-warning-fill: #fffbeb;
  --color-warning-border: #fde68a;
  --color-danger: #be123c;
  --color-danger-fill: #fff1f2;
  --color-danger-border: #fecdd3;
  --color-info: #1d4ed8;
  --color-info-fill: #eff6ff;
  --color-info-border: #bfdbfe;
  --color-neutral: #475569;
  --color-neutral-fill: #f1f5f9;
}

@layer base {
  html {
    @apply scroll-pt-32;
  }
  body {
    @apply bg-page text-sm text-ink antialiased;
  }
  button:enabled,
  summary {
    @apply cursor-pointer;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent;
  }
  select {
    @apply appearance-none bg-position-[right_0.75rem_center] bg-no-repeat pr-9!;
    background-image: url('./assets/chevron-down.svg');
  }
  ::-webkit-search-cancel-button {
    @apply cursor-pointer opacity-60 grayscale;
  }
  .lucide {
    @apply shrink-0;
  }
}

@utility card {
  @apply rounded-xl border border-border bg-white;
}

@utility control {
  @apply min-h-10 w-full rounded-lg border border-control-border bg-white px-3 py-2 text-sm placeholder:text-muted focus-visible:outline-offset-0 aria-invalid:border-danger;
}

@utility skeleton {
  @apply rounded-md bg-border motion-safe:animate-pulse;
}
