<resources>
    <color name="navy">#0F2247</color>
    <color name="gold">#F2B53C</color>
    <color name="primary">#1B3F7A</color>
</resources>
