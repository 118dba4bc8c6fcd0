<resources>
    <color name="brand">#145FC2</color>
    <color name="accent">#145FC2</color>
    <color name="window_background">#F3F6FA</color>
</resources>
