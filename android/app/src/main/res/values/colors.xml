<resources>
    <color name="accent">#2f6b1c</color>
    <color name="brand_background">#d5e2ab</color>
</resources>
