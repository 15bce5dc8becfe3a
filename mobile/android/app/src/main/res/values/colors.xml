<resources>
    <color name="ink">#1D1F23</color>
</resources>
