<resources>
    <color name="window_background">#11141D</color>
</resources>
