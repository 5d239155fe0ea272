<resources>
    <color name="bootsplash_background">#000000</color>
    <color name="background">#000000</color>
    <color name="brand">#2fe08f</color>
    <color name="divider">#1a1a1a</color>
    <color name="text_strong">#ffffff</color>
    <color name="text_muted">#9a9a9a</color>
</resources>
