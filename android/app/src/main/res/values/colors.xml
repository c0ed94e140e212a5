<!-- The same values as src/theme/colors.ts. -->
<resources>
    <color name="brand_primary">#2463EB</color>
    <color name="window_background">#F4F6FA</color>
</resources>
