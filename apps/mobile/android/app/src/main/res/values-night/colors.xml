<resources>
    <color name="accent">#8FC1FF</color>
    <color name="window_background">#0B111A</color>
</resources>
